export interface DialogAction<ActionId extends string> {
  id: ActionId;
  label: string;
  style?: "default" | "cancel" | "destructive";
}

export interface Dialog<ActionId extends string = string> {
  title: string;
  message?: string;
  /** Android shows at most three. */
  actions: DialogAction<ActionId>[];
}

export interface DialogPresenter {
  /** Resolves to the chosen action's id, or to null if the dialog is dismissed. */
  showDialog<ActionId extends string>(dialog: Dialog<ActionId>): Promise<ActionId | null>;
}
