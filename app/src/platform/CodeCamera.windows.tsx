/** Windows has no camera module, so `mayUseCamera` keeps this from being shown. */
export default function CodeCamera() {
  return null;
}
