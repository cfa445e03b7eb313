export type TableQuestion = {
  id: 'bitOrder' | 'resetValueRadix' | 'addressRadix' | 'maskRadix';
  title: string;
  message: string;
  options: { value: string; label: string; detail: string }[];
};

/** The `value` of the chosen option, by question. */
export type TableAnswers = Partial<Record<TableQuestion['id'], string>>;
