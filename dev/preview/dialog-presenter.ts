import type { DialogPresenter } from "@/services/device/dialog-presenter";

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tagName: Tag,
  style: string,
  text = "",
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tagName);
  element.style.cssText = style;
  element.textContent = text;
  return element;
}

/** Stands in for the native alert with an HTML dialog. */
export function createPreviewDialogPresenter(): DialogPresenter {
  return {
    showDialog: ({ title, message, actions }) =>
      new Promise((resolve) => {
        const dialog = createElement(
          "dialog",
          "width:290px;margin:auto;padding:20px;border:0;border-radius:24px;color-scheme:light dark;font:15px/1.35 Inter_400Regular;overflow-wrap:anywhere",
        );
        dialog.role = "alertdialog";
        dialog.ariaLabel = title;
        dialog.append(
          createElement("h2", "font:17px Inter_700Bold", title),
          createElement("p", "margin:6px 0 12px;white-space:pre-line", message),
        );
        for (const { id, label, style } of actions) {
          const color = style === "destructive" ? "light-dark(#B91C1C,#FCA5A5)" : "inherit";
          const button = createElement(
            "button",
            `width:100%;min-height:46px;margin-top:8px;border-radius:23px;background:#8882;font-family:Inter_700Bold;color:${color}`,
            label,
          );
          button.onclick = () => dialog.close(id);
          dialog.append(button);
        }
        dialog.onclose = () => {
          dialog.remove();
          resolve(actions.find((action) => action.id === dialog.returnValue)?.id ?? null);
        };
        document.body.append(dialog);
        dialog.showModal();
      }),
  };
}
