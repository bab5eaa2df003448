import type {Font} from 'fontkit';
import {fonts} from './fonts';

export const colours = {
  ink: '#1a1a1a',
  muted: '#595959',
  accent: '#1565c0',
  tint: '#eef4fb',
  hairline: '#d0d0d0',
  alert: '#c62828',
  paper: '#ffffff',
};

// All lengths are in points.

export const page = {width: 595.28, height: 841.89, margin: 50, footerTop: 788};

export const contentWidth = page.width - 2 * page.margin;

/** Pages stand on a grid of four columns. */
export const gutter = 16;
export const gridColumn = (contentWidth - 3 * gutter) / 4;

export const sectionGap = 20;

export type LineStyle = {thickness: number; colour: string};

export const lines = {
  hair: {thickness: 0.5, colour: colours.hairline},
  firm: {thickness: 0.75, colour: colours.ink},
  accent: {thickness: 2, colour: colours.accent},
  alert: {thickness: 1.5, colour: colours.alert},
} satisfies Record<string, LineStyle>;

export type TextStyle = {
  font: Font;
  size: number;
  colour: string;
  align?: 'left' | 'center' | 'right';
  strike?: boolean;
};

const {regular, bold} = fonts;

export const styles = {
  keyFigure: {font: bold, size: 32, colour: colours.ink},
  title: {font: bold, size: 24, colour: colours.accent},
  subtitle: {font: bold, size: 16, colour: colours.ink},
  heading: {font: bold, size: 12, colour: colours.accent},
  lead: {font: bold, size: 12, colour: colours.ink},
  strong: {font: bold, size: 10, colour: colours.ink},
  alert: {font: bold, size: 10, colour: colours.alert},
  body: {font: regular, size: 10, colour: colours.ink},
  cell: {font: regular, size: 9, colour: colours.ink},
  strongCell: {font: bold, size: 9, colour: colours.ink},
  alertCell: {font: bold, size: 9, colour: colours.alert},
  small: {font: regular, size: 8, colour: colours.ink},
  strongSmall: {font: bold, size: 8, colour: colours.ink},
  smallAlert: {font: regular, size: 8, colour: colours.alert},
  label: {font: regular, size: 8, colour: colours.muted},
} satisfies Record<string, TextStyle>;
