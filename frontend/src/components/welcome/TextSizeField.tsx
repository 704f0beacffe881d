import { useSettings } from '../../hooks/app/useSettings';
import { TEXT_SCALES } from '../../theme/typography';
import { Field } from '../kit/Field';
import { Segmented } from '../kit/Segmented';

const SIZES = TEXT_SCALES.map((value) => ({ value, label: `${value * 100}%` }));

export function TextSizeField() {
  const [settings, change] = useSettings();
  return (
    <Field label="Text size">
      <Segmented
        label="Text size"
        options={SIZES}
        value={settings.textScale}
        onChange={(textScale) => change({ textScale })}
      />
    </Field>
  );
}
