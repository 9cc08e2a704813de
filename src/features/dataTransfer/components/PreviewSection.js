import List from 'lucide-react-native/icons/list';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, ListSheet, RowGroup, SectionHeader } from '../../../components';

const VISIBLE_ITEM_COUNT = 5;

/** Shows the first few of `items`, and all of them in a sheet. It renders nothing without items. */
export function PreviewSection({ title, items, renderItem }) {
  const { t } = useTranslation('dataTransfer');
  const [isOpen, setIsOpen] = useState(false);
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={title}
        actionLabel={items.length > VISIBLE_ITEM_COUNT && t('showAll', { total: items.length })}
        actionIcon={List}
        onAction={() => setIsOpen(true)}
      />
      <RowGroup>
        {items.slice(0, VISIBLE_ITEM_COUNT).map((item, index) => (
          <Fragment key={index}>{renderItem(item)}</Fragment>
        ))}
      </RowGroup>
      {isOpen && (
        <ListSheet
          title={title}
          data={items}
          renderItem={({ item }) => renderItem(item)}
          ItemSeparatorComponent={Divider}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
