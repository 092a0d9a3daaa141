import type { ReactNode } from 'react';
import { CategoryList } from '../editor';
import type { ScreenProps } from './routeParams';

export default function CategoryListScreen({ navigation }: ScreenProps<'CategoryList'>): ReactNode {
  return (
    <CategoryList
      onEdit={id => navigation.navigate('Category', { id })}
      // Saving a new category then leads straight to its empty grid.
      onAdd={() => navigation.replace('Category', {})}
      onBack={navigation.goBack}
    />
  );
}
