import {memo, type ReactElement} from 'react';
import Row from '../../components/Row';
import type {ContentItem} from '../../model/content';
import LockMark from '../../components/LockMark';

interface Props {
  item: ContentItem;
  locked: boolean;
  onOpen(item: ContentItem): void;
}

function LibraryRow({item, locked, onOpen}: Props): ReactElement {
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

export default memo(LibraryRow);
