import { plural } from './common';

export const namedText = {
  category: {
    one: 'Category',
    many: 'Categories',
    none: 'No category',
    add: 'Add category',
    rename: 'Rename category',
    search: 'Search categories',
    searchOrCreate: 'Search or create a category',
    emptyTitle: 'No categories yet',
    emptyMessage: 'An item has one category, such as Furniture, Linen or Lighting.',
    emptyPicker: 'Type a name, such as Furniture, to create the first category.',
    taken: 'There is already a category with this name',
  },
  tag: {
    one: 'Tag',
    many: 'Tags',
    none: 'No tags',
    add: 'Add tag',
    rename: 'Rename tag',
    search: 'Search tags',
    searchOrCreate: 'Search or create a tag',
    emptyTitle: 'No tags yet',
    emptyMessage: 'An item can have many tags, such as rustic, outdoor or fragile.',
    emptyPicker: 'Type a name, such as outdoor, to create the first tag.',
    taken: 'There is already a tag with this name',
  },
};

export const taxonomyText = {
  name: 'Name',
  itemCount: (count: number): string => (count === 0 ? 'No items' : plural(count, 'item')),
  removeTag: (name: string): string => `Remove tag ${name}`,
  tooManyTags: (most: number): string => `An item can have at most ${most} tags`,
  deleted: (name: string): string => `“${name}” deleted`,
  merge: 'Merge',
  mergeTitle: (into: string): string => `Merge into “${into}”?`,
  mergeMessage: (from: string, into: string, count: number): string =>
    `“${into}” already exists. It takes over ${plural(count, 'item')} from “${from}”. This cannot be undone.`,
};
