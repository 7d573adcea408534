import { lazy } from 'react';

/** Gestures and animation are a large part of the download, and most screens need neither. */
export const LazyZoomable = lazy(() => import('./Zoomable'));
