import {copyFileSync, mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {ROOT} from './root';

// Android finds a font by its file name and iOS by its PostScript name, so the two are made alike.
const FONTS = {
  'Sora-Regular': 'sora/400Regular/Sora_400Regular',
  'Sora-Medium': 'sora/500Medium/Sora_500Medium',
  'Sora-SemiBold': 'sora/600SemiBold/Sora_600SemiBold',
  'AmiriQuran-Regular': 'amiri-quran/400Regular/AmiriQuran_400Regular',
};

export function copyFonts(): void {
  const folder = join(ROOT, 'src/assets/fonts');
  mkdirSync(folder, {recursive: true});
  for (const [name, file] of Object.entries(FONTS)) {
    copyFileSync(
      join(ROOT, `node_modules/@expo-google-fonts/${file}.ttf`),
      join(folder, `${name}.ttf`),
    );
  }
}
