import {useEffect} from 'react';
import {svgOf, type Picture, type PictureSaverProps} from '../components/charts/picture';
import {saveFile} from './files';

const SHARPNESS = 2;

async function saveAsPng(name: string, picture: Picture): Promise<void> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svgOf(picture))}`;
  await image.decode();
  const size = {width: picture.width * SHARPNESS, height: picture.height * SHARPNESS};
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height);
  const content = canvas.toDataURL().replace(/^[^,]*,/, '');
  await saveFile({name: `${name}.png`, mimeType: 'image/png', encoding: 'base64', content});
}

export function PictureSaver({name, picture, onSaved, onFailure}: PictureSaverProps) {
  useEffect(
    () => void saveAsPng(name, picture).then(onSaved, onFailure),
    [name, picture, onSaved, onFailure],
  );
  return null;
}
