import type { ReactNode } from 'react';
import { CategoryForm } from '../editor';
import type { ScreenProps } from './routeParams';

export default function CategoryScreen({ route }: ScreenProps<'Category'>): ReactNode {
  return <CategoryForm categoryId={route.params.id} />;
}
