import type { ReactElement } from 'react';
import { TaxonomyScreen } from '@/features/taxonomy/TaxonomyScreen';

export default function Categories(): ReactElement {
  return <TaxonomyScreen type="category" />;
}
