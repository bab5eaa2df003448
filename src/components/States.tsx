import type {PropsWithChildren, ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {sizes} from '../theme/sizes';
import {usePalette} from '../theme/usePalette';
import {ActionButton} from './ActionButton';
import {Glyph, type GlyphName} from './Glyph';
import {Detail, Heading} from './Type';

export type EmptyStateProps = PropsWithChildren<{
  icon: GlyphName;
  title: string;
  hint?: string;
}>;

/** Says why there is nothing to show, and what to do next. */
export const EmptyState = ({icon, title, hint, children}: EmptyStateProps) => (
  <View style={styles.centre}>
    <Glyph name={icon} colour="secondaryText" size={56} />
    <Heading centred>{title}</Heading>
    {hint !== undefined && <Detail centred>{hint}</Detail>}
    <View style={styles.actions}>{children}</View>
  </View>
);

export const Loading = () => (
  <View style={styles.centre}>
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={usePalette().primaryText}
    />
  </View>
);

/** What the states need of a query. */
export type Fetched<Data> = {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

/** Stands in for data that has not come: a spinner, or the reason and a retry. */
export const NotLoaded = ({
  query,
  children,
}: PropsWithChildren<{query: Fetched<unknown>}>) =>
  query.error ? (
    <EmptyState
      icon="cloud-off"
      title="This could not be loaded"
      hint={query.error.message}>
      <ActionButton title="Try again" icon="refresh" onPress={query.refetch} />
      {children}
    </EmptyState>
  ) : (
    <Loading />
  );

type LoadedProps<Data> = {
  query: Fetched<Data>;
  children: (data: Data) => ReactNode;
};

/** Shows its children once there is data, old data too if a later fetch fails. */
export const Loaded = <Data,>({query, children}: LoadedProps<Data>) =>
  query.data === undefined ? <NotLoaded query={query} /> : children(query.data);

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: sizes.gap,
    padding: 2 * sizes.padding,
  },
  actions: {minWidth: 200, gap: sizes.gap},
});
