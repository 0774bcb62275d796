export interface CameraProps {
  /** Called for every frame that shows a code. */
  onCode: (code: string) => void;
  /** The camera was denied, or there is none. */
  onUnavailable: () => void;
}
