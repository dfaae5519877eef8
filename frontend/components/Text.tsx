import clsx from 'clsx';
import { memo, type ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { typeScale } from '@/constants/sizes';

const variants = {
  display: 'text-display',
  title: 'text-title',
  heading: 'text-heading',
  subheading: 'text-subheading',
  label: 'text-label',
  body: 'text-body',
  small: 'text-small',
  tab: 'text-tab',
};
const regularVariants = ['subheading', 'body', 'small', 'tab'];

const colors = {
  ink: 'text-ink',
  quiet: 'text-quiet',
  accent: 'text-accent',
  success: 'text-success',
  warning: 'text-warning',
  error: 'text-error',
  inverse: 'text-inverse',
};

export type TextColor = keyof typeof colors;

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: TextColor;
  bold?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'ink',
  bold = !regularVariants.includes(variant),
  className,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={typeScale[variant].maxScale}
      className={clsx(
        'min-w-0 max-w-full',
        variants[variant],
        colors[color],
        bold ? 'font-strong' : 'font-regular',
        className,
      )}
      {...rest}
    />
  );
});
