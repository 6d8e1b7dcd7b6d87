import type {ReactElement} from 'react';
import LockMark from '../../components/LockMark';
import Row from '../../components/Row';
import type {ContentItem} from '../../model/content';

interface Props {
  item: ContentItem;
  locked: boolean;
  onOpen(item: ContentItem): void;
}

export default function LibraryRow({
  item,
  locked,
  onOpen,
}: Props): ReactElement {
  return (
    <Row
      title={item.title}
      detail={item.meaning}
      end={locked ? <LockMark /> : undefined}
      onPress={() => onOpen(item)}
      testID="library-item"
    />
  );
}
