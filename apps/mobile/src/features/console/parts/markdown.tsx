import { type ComponentProps, type ReactNode, useMemo } from 'react';
import { RichText } from '../../../ui/rich-text/rich-text';
import { useCompiler } from '../../../ui/rich-text/use-compiler';
import { Text } from '../../../ui/text';
import { useMacros } from '../server';

type Props = { text: string } & Omit<ComponentProps<typeof RichText>, 'document'>;

/** Text typeset on the device. It shows as typed until the compiler has loaded. */
export function Markdown({ text, size = 16, ...look }: Props): ReactNode {
  const { compile } = useCompiler(useMacros().data);
  const document = useMemo(() => compile?.(text).document, [compile, text]);
  return document ? <RichText document={document} size={size} {...look} /> : <Text>{text}</Text>;
}

/** False while the compiler loads. `Markdown` then changes height, which would move the controls below it during a tap. */
export function useIsMarkdownSettled(): boolean {
  return useCompiler().status !== 'loading';
}
