import {BarcodeDetector, prepareZXingModule} from 'barcode-detector/ponyfill';
import {useEffect, useEffectEvent, useRef} from 'react';
import type {CameraProps} from './cameraTypes';

// The library would fetch its decoder from a CDN. This is the copy that it was built against.
const decoder = new URL(
  '../../../node_modules/barcode-detector/node_modules/zxing-wasm/dist/reader/zxing_reader.wasm',
  import.meta.url,
);
prepareZXingModule({overrides: {locateFile: () => decoder.href}});

const FRAME_MS = 150;

async function watch(video: HTMLVideoElement, signal: AbortSignal, onCode: CameraProps['onCode']) {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment', width: {ideal: 1280}},
  });
  try {
    if (signal.aborted) return;
    video.srcObject = stream;
    await video.play();
    const detector = new BarcodeDetector();
    while (!signal.aborted) {
      const [found] = await detector.detect(video);
      if (found && !signal.aborted) onCode(found.rawValue);
      await new Promise(resolve => setTimeout(resolve, FRAME_MS));
    }
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}

export default function CodeCamera({onCode, onUnavailable}: CameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(onCode);
  const giveUp = useEffectEvent(onUnavailable);
  useEffect(() => {
    if (!video.current) return;
    const closing = new AbortController();
    watch(video.current, closing.signal, code => report(code)).catch(() => {
      if (!closing.signal.aborted) giveUp();
    });
    return () => closing.abort();
  }, []);
  return (
    <video
      ref={video}
      muted
      playsInline
      style={{width: '100%', height: '100%', objectFit: 'cover'}}
    />
  );
}
