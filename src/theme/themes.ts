import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {createTheme, type ThemeMode} from '@rneui/themed';
import {darkPalette, lightPalette, type Palette} from './palettes';
import {sizes} from './sizes';

declare module '@rneui/themed' {
  export interface Colors extends Omit<Palette, 'primary' | 'background'> {}
}

/** RNEUI's parts read these names of their own. */
const withKitNames = (palette: Palette) => ({
  ...palette,
  white: palette.card,
  black: palette.text,
  grey3: palette.secondaryText,
  divider: palette.border,
  error: palette.errorText,
  disabled: palette.border,
});

const themeFor = (mode: ThemeMode, palette: Palette) =>
  createTheme({
    mode,
    lightColors: withKitNames(palette),
    darkColors: withKitNames(palette),
    components: {
      Button: ({type = 'solid'}) => ({
        radius: 8,
        titleProps: {maxFontSizeMultiplier: sizes.maxTightTextScale},
        buttonStyle: {
          minHeight: sizes.target,
          gap: 6,
          borderWidth: type === 'outline' ? 1 : 0,
          borderColor: palette.primaryText,
        },
        titleStyle: {
          flexShrink: 1,
          fontSize: 16,
          fontWeight: 'bold',
          color: type === 'solid' ? palette.onFill : palette.primaryText,
        },
        disabledStyle: {borderColor: palette.border},
        disabledTitleStyle: {color: palette.secondaryText},
      }),
      Card: {
        containerStyle: {
          margin: 0,
          padding: sizes.padding,
          borderRadius: sizes.radius,
          borderColor: palette.border,
          elevation: 0,
          shadowOpacity: 0,
        },
        wrapperStyle: {gap: sizes.gap},
      },
      Input: {
        renderErrorMessage: false,
        maxFontSizeMultiplier: sizes.maxTextScale,
        containerStyle: {paddingHorizontal: 0},
        inputStyle: {minHeight: sizes.target, minWidth: 0},
        leftIconContainerStyle: {paddingRight: sizes.gap},
        rightIconContainerStyle: {height: 'auto', marginVertical: 0},
      },
      Overlay: {
        // iOS drops a dialog that opens while the last one is still fading out.
        animationType: 'none',
        pressableProps: {accessible: false, focusable: false},
        supportedOrientations: ['portrait', 'landscape'],
        overlayStyle: {
          backgroundColor: palette.dialog,
          borderRadius: sizes.radius,
        },
      },
    },
  });

export const themes = {
  light: themeFor('light', lightPalette),
  dark: themeFor('dark', darkPalette),
};

const navigationColours = (palette: Palette) => ({
  primary: palette.primaryText,
  background: palette.background,
  card: palette.card,
  text: palette.text,
  border: palette.border,
  notification: palette.danger,
});

export const navigationThemes = {
  light: {...DefaultTheme, colors: navigationColours(lightPalette)},
  dark: {...DarkTheme, colors: navigationColours(darkPalette)},
};
