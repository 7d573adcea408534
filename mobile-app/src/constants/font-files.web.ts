import regular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import semibold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import bold from '@fontsource/inter/files/inter-latin-700-normal.woff2';

import { fonts } from './theme';

/** Latin-only WOFF2 files: a seventh of the download of the full fonts that phones bundle. */
export const fontFiles = { [fonts.regular]: regular, [fonts.semibold]: semibold, [fonts.bold]: bold };
