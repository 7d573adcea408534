@tailwind base;
@tailwind components;
@tailwind utilities;

/* expo-camera mirrors a laptop's camera as if for a selfie, which turns a meter's digits backwards. */
video {
  transform: none !important;
}
