import { Alert } from "react-native";
import { createNativeDialogPresenter } from "@/services/device/native/dialog-presenter";

const dialog = {
  title: "Delete?",
  actions: [
    { id: "cancel", label: "Cancel" },
    { id: "confirm", label: "Delete" },
  ],
};

test("a pressed button resolves to its action's id", async () => {
  jest
    .spyOn(Alert, "alert")
    .mockImplementation((_title, _message, buttons) => buttons?.[1].onPress?.());

  expect(await createNativeDialogPresenter().showDialog(dialog)).toBe("confirm");
});

test("Android's back button resolves to null", async () => {
  jest
    .spyOn(Alert, "alert")
    .mockImplementation((_title, _message, _buttons, options) => options?.onDismiss?.());

  expect(await createNativeDialogPresenter().showDialog(dialog)).toBeNull();
});
