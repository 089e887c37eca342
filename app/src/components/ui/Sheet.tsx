import { loadedOnSight } from '../../utils/loadedOnSight';
import { Overlay } from './Overlay';
import type { SheetProps } from './SheetPanel';

// It brings the gesture and animation libraries, which the first screen should not wait for.
const SheetPanel = loadedOnSight(async () => (await import('./SheetPanel')).SheetPanel);

export function Sheet(props: SheetProps) {
  const { visible, title, onClose } = props;
  return (
    <Overlay visible={visible} title={title} onClose={onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}
