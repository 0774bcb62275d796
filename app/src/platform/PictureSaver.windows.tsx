import {useEffect} from 'react';
import {svgOf, type PictureSaverProps} from '../components/charts/picture';
import {saveFile} from './files';

/** Windows cannot draw SVG text, so the image is saved as SVG. */
export function PictureSaver({name, picture, onSaved, onFailure}: PictureSaverProps) {
  useEffect(() => {
    const file = {name: `${name}.svg`, mimeType: 'image/svg+xml', content: svgOf(picture)};
    saveFile({...file, encoding: 'utf8'}).then(onSaved, onFailure);
  }, [name, picture, onSaved, onFailure]);
  return null;
}
