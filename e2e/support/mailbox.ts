import { expect, type APIRequestContext, type Page } from "@playwright/test";
import { SERVER_URL } from "@/e2e/support/urls";

interface MailboxEntry {
  id: string;
  subject: string;
  textBody: string;
  replyPath: string;
}

export const MAILBOX_URL = `${SERVER_URL}/dev/mailbox`;

/** Returns the mail that contains uniqueText. All tests share one mailbox. */
export async function waitForMail(request: APIRequestContext, uniqueText: string) {
  const listMatchingMails = async () => {
    const mails: MailboxEntry[] = await (await request.get(`${MAILBOX_URL}/messages`)).json();
    return mails.filter((mail) => mail.textBody.includes(uniqueText));
  };
  await expect.poll(listMatchingMails).toHaveLength(1);
  return (await listMatchingMails())[0];
}

/** Shows the HTML body of the mail that contains uniqueText. */
export async function openMail(page: Page, uniqueText: string) {
  const mail = await waitForMail(page.request, uniqueText);
  await page.goto(`${MAILBOX_URL}/messages/${mail.id}`);
}

/** Follows the link in the mail that contains uniqueText, as the company would. */
export async function openReplyPage(page: Page, uniqueText: string) {
  await openMail(page, uniqueText);
  await page.getByRole("link").click();
  await page.waitForURL("**/reply/*");
}

/** Fills in the appointment form of an English reply page. */
export async function enterAppointment(page: Page, date: string, time: string) {
  await page.getByLabel("Date", { exact: true }).fill(date);
  await page.getByLabel("Time", { exact: true }).fill(time);
}
