import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createNativeDatePicker } from "@/services/device/native/date-picker";

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");

afterEach(() => jest.restoreAllMocks());

function renderPicker(platform) {
  jest.replaceProperty(Platform, "OS", platform);
  const { PickerView } = createNativeDatePicker();
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <PickerView
      value="2009-03-29"
      accessibilityLabel="Date"
      language="de"
      colorScheme="light"
      {...handlers}
    />,
  );
  return { picker: screen.getByLabelText("Date"), ...handlers };
}

test("confirming the shown day returns the same calendar date", () => {
  const { picker, onChange } = renderPicker("ios");

  fireEvent(picker, "change", { type: "set" }, picker.props.value);

  expect(onChange).toHaveBeenCalledWith("2009-03-29");
});

test("the inline iOS calendar stays open after a change", () => {
  const { picker, onClose } = renderPicker("ios");

  fireEvent(picker, "change", { type: "set" }, new Date(2010, 0, 1));

  expect(onClose).not.toHaveBeenCalled();
});

test("dismissing the Android dialog closes it without a change", () => {
  const { picker, onChange, onClose } = renderPicker("android");

  fireEvent(picker, "change", { type: "dismissed" }, picker.props.value);

  expect(onClose).toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();
});
