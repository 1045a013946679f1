import { useSettingControl } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { translatorFor } from '../../i18n/index.js';
import { TEXT_SCALES } from '../../theme/tokens.js';
import { optionsOf } from '../../utils/collections.js';
import { ChoiceRow } from '../common/rows/ChoiceRow.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { Section } from '../common/rows/Section.js';

// Each language goes by its own name, so that it can be found from the other.
const languageName = (language, t) =>
  language === 'system'
    ? t('settings.followDevice')
    : translatorFor(language)('settings.languageName');

const themeName = (theme, t) =>
  theme === 'system' ? t('settings.followDevice') : t(`settings.themes.${theme}`);

const textSizeName = (size, t) =>
  size === 'system' ? t('settings.followDevice') : t(`settings.textSizes.${size}`);

export function DisplaySection() {
  const t = useT();
  return (
    <Section label={t('settings.sections.display')}>
      <RowGroup>
        <ChoiceRow
          look={{ icon: 'text' }}
          title={t('settings.textSize')}
          options={optionsOf(Object.keys(TEXT_SCALES), (size) => textSizeName(size, t))}
          {...useSettingControl('textSize')}
        />
        <ChoiceRow
          look={{ icon: 'language' }}
          title={t('settings.language')}
          options={optionsOf(['system', 'ja', 'en'], (language) => languageName(language, t))}
          {...useSettingControl('language')}
        />
        <ChoiceRow
          look={{ icon: 'contrast' }}
          title={t('settings.theme')}
          options={optionsOf(['system', 'light', 'dark'], (theme) => themeName(theme, t))}
          {...useSettingControl('theme')}
        />
      </RowGroup>
    </Section>
  );
}
