import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';

export type CameraAccess = 'asking' | 'granted' | 'denied';

async function askForCamera(): Promise<boolean> {
  // Asked only if need be: in a browser, asking starts the camera once more.
  const { granted } = await Camera.getCameraPermissionsAsync();
  return granted || (await Camera.requestCameraPermissionsAsync()).granted;
}

/** A device with no camera at all counts as denied. */
export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>('asking');
  useEffect(() => {
    askForCamera().then(
      (granted) => setAccess(granted ? 'granted' : 'denied'),
      () => setAccess('denied'),
    );
  }, []);
  return access;
}
