/** A screen's scrolling column. */

import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { space } from '../../theme';
import { pageStyles } from './pageStyles';

interface PageProps {
  children: ReactNode;
  gap?: keyof typeof space;
}

export function Page({ children, gap = 'base' }: PageProps) {
  return (
    <ScrollView
      // A page of plain text must be reachable by keyboard to be scrolled by one.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        pageStyles.column,
        pageStyles.scrolled,
        { gap: space[gap], paddingTop: space[gap] },
      ]}
    >
      {children}
    </ScrollView>
  );
}
