import type { ReactNode } from 'react';
import { CategoryForm } from '../editor';
import type { ScreenProps } from './routeParams';

export default function CategoryScreen({ navigation, route }: ScreenProps<'Category'>): ReactNode {
  return <CategoryForm categoryId={route.params.id} onBack={navigation.goBack} />;
}
