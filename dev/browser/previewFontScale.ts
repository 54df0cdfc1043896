import { Dimensions } from 'react-native';

/** Reports `localStorage['dev/fontScale']` as the font scale, which a browser otherwise fixes at 1. */
export function installPreviewFontScale(): void {
  const fontScale = Number(localStorage.getItem('dev/fontScale') ?? 1);
  const applyFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
