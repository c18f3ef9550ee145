import type { Dialog, DialogPresenter } from "@/services/device/dialog-presenter";

export interface FakeDialogPresenter extends DialogPresenter {
  getOpenDialog(): Dialog | undefined;
  chooseAction(label: string): void;
}

export function createFakeDialogPresenter(): FakeDialogPresenter {
  let openDialog: { dialog: Dialog; resolveAction: (actionIndex: number) => void } | undefined;
  return {
    showDialog: (dialog) =>
      new Promise((resolve) => {
        openDialog = {
          dialog,
          resolveAction: (actionIndex) => resolve(dialog.actions[actionIndex].id),
        };
      }),
    getOpenDialog: () => openDialog?.dialog,
    chooseAction(label) {
      const actionIndex =
        openDialog?.dialog.actions.findIndex((action) => action.label === label) ?? -1;
      if (actionIndex === -1)
        throw new Error(`No open dialog has an action with label="${label}".`);
      openDialog?.resolveAction(actionIndex);
      openDialog = undefined;
    },
  };
}
