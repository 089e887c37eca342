import { SaxesParser } from 'saxes';

import { fieldNamed, type RawCar } from './fields';
import { inPieces, unreadable } from './file';

const MAX_DEPTH = 20;

/** Reads an Auto.ru feed. The parser expands no entity that a file declares: using one is an error. */
export async function readXml(text: string, onCar: (car: RawCar) => void): Promise<void> {
  const parser = new SaxesParser();
  const open: string[] = [];
  let car: RawCar | undefined;
  let content = '';

  parser.on('error', error => {
    throw unreadable(`The XML is broken or cut off at ${error.message.replace(/\.$/, '')}`);
  });
  parser.on('opentag', ({ name }) => {
    if (open.push(name) > MAX_DEPTH) throw unreadable('The XML is nested too deeply for a feed');
    if (name === 'car') car = { line: parser.line, values: {}, photos: [] };
    content = '';
  });
  parser.on('text', part => (content += part));
  parser.on('cdata', part => (content += part));
  parser.on('closetag', ({ name }) => {
    open.pop();
    if (!car) return;
    if (name === 'car') {
      onCar(car);
      car = undefined;
    } else if (name === 'image') {
      car.photos.push(content.trim());
    } else if (open.at(-1) === 'car' && content.trim()) {
      const field = fieldNamed(name);
      if (field) car.values[field] ??= content;
    }
  });

  for await (const piece of inPieces(text.trimStart())) parser.write(piece);
  parser.close();
}
