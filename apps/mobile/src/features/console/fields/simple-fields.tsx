import type { CardForm, VideoForm } from '@cahier/core/authoring/simple-forms';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { TextField } from '../../../ui/text-field';
import type { FormProps } from './form-props';
import { RichField } from './rich-field';
import { fieldStrings } from './strings';

export function CardFields({ form, onChange, errorOf }: FormProps<CardForm>): ReactNode {
  const t = useStrings(fieldStrings);
  return (
    <>
      <RichField
        label={t.front}
        value={form.front}
        error={errorOf(form.front, 'opening')}
        onChange={(front) => onChange({ front })}
      />
      <RichField
        label={t.back}
        value={form.back}
        error={errorOf(form.back, 'back')}
        onChange={(back) => onChange({ back })}
      />
    </>
  );
}

export function VideoFields({ form, onChange, errorOf }: FormProps<VideoForm>): ReactNode {
  const t = useStrings(fieldStrings);
  return (
    <>
      <TextField
        label={t.address}
        hint={t.addressHint}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={form.address}
        error={errorOf(form.address, 'youtube')}
        onChangeText={(address) => onChange({ address })}
      />
      <TextField
        label={t.channel}
        value={form.channel}
        error={errorOf(form.channel, 'channel')}
        onChangeText={(channel) => onChange({ channel })}
      />
    </>
  );
}
