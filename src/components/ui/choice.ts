/** What the controls that choose one of several values have in common. */

export interface ChoiceProps<Value extends string> {
  label: string;
  choices: readonly { value: Value; title: string; detail?: string }[];
  chosen: Value | undefined;
  onChoose: (value: Value) => void;
}
