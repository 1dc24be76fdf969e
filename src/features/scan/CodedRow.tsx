import type { ComponentProps, ReactElement } from 'react';
import { nameOf, type Coded } from '@/core/catalogue/codes';
import { Row, sizes } from '@/ui';
import { Thumbnail } from '../photos/Thumbnail';
import { placeIcons } from '../places/icons';

interface Props extends Pick<ComponentProps<typeof Row>, 'meta' | 'onPress' | 'controls'> {
  record: Coded;
}

/** An item, a container or a location, in a list that mixes them. */
export function CodedRow({ record, ...row }: Props): ReactElement {
  const picture = (
    <Thumbnail
      photoId={record.type === 'location' ? null : record.photoIds[0]}
      icon={record.type === 'item' ? undefined : placeIcons[record.kind]}
      size={sizes.glyph}
    />
  );
  return <Row {...row} title={nameOf(record)} leading={picture} />;
}
