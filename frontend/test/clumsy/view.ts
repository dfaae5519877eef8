// What a person sees: the words and controls in front, and nothing that a sheet or screen covers.
import { screen } from '@testing-library/react-native';

const CODE = /(?:SUB|TUB)-[0-9A-Z]+/g;

export const codesIn = (text: string): string[] => text.match(CODE) ?? [];

const wordsOf = (node) => (typeof node === 'string' ? node : node.children.map(wordsOf).join(''));

/** A list's row goes by its code and its status. */
const rowName = (row) => row.findAllByType('Text').slice(0, 2).map(wordsOf).join(' ');

const isHidden = ({ props }) =>
  props['aria-hidden'] || props.accessibilityElementsHidden || props.activityState === 0;

export class View {
  readonly lines: string[] = [];
  readonly controls: { name: string; element }[] = [];
  /** By their labels. */
  readonly fields = new Map();
  hasCamera = false;
  isSheet = false;
  private readonly sheets = [];

  static now(): View {
    let view = new View(screen.UNSAFE_root);
    while (view.sheets.length > 0) {
      view = new View(view.sheets.at(-1));
      view.isSheet = true;
    }
    return view;
  }

  private constructor(root) {
    root.children.forEach((child) => this.read(child));
  }

  line(pattern: RegExp) {
    return this.lines.find((line) => pattern.test(line));
  }

  control(pattern: RegExp) {
    return this.controls.find(({ name }) => pattern.test(name));
  }

  /** The tubes of a list, each of which has its bin. */
  get listed(): string[] {
    return this.controls.flatMap(({ name }) => (name.startsWith('Remove ') ? codesIn(name) : []));
  }

  get inCodeField(): string | undefined {
    return codesIn(this.fields.get('Code')?.props.value ?? '')[0];
  }

  private read(node): void {
    if (typeof node === 'string') return;
    const { type, props } = node;
    if (typeof type === 'string') {
      if (isHidden(node)) return;
      if (type === 'Modal') return void this.sheets.push(node);
      if (type === 'Text') return void this.lines.push(wordsOf(node));
      const label = props['aria-label'] ?? props.accessibilityLabel;
      if (type === 'TextInput') this.fields.set(label, node);
      else if (props.role === 'img' && label?.startsWith('Camera')) this.hasCamera = true;
      else if (/^(button|radio|tab)$/.test(props.role) && !props.accessibilityState?.disabled)
        this.controls.push({ name: label ?? rowName(node), element: node });
    }
    node.children.forEach((child) => this.read(child));
  }
}
