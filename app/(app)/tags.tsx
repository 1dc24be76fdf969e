import type { ReactElement } from 'react';
import { TaxonomyScreen } from '@/features/taxonomy/TaxonomyScreen';

export default function Tags(): ReactElement {
  return <TaxonomyScreen type="tag" />;
}
