import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { FigureCard } from "@/components/ui/labeled-value";
import { ListRow } from "@/components/ui/list-row";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { SectionHeader } from "@/components/ui/section-header";
import PermissionNotice from "@/components/upkeep/permission-notice";
import { STATUS_TONES } from "@/components/upkeep/status-tones";
import { useDeleteTask } from "@/components/upkeep/use-delete-task";
import { listTaskCompletions, type TaskSummary } from "@/database/maintenance-tasks";
import { joinLabels } from "@/domain/labels";
import { formatOptionalAmount } from "@/domain/money";
import { describeDueDate, getDueStatus } from "@/domain/upkeep/due-items";
import { describeReminder, describeRepeat } from "@/domain/upkeep/maintenance-tasks";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useFormatters } from "@/hooks/use-formatters";
import { useGoBack } from "@/hooks/use-go-back";
import { useToday } from "@/hooks/use-today";

function TaskHistory({ taskId }: { taskId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate, language } = useFormatters();
  const events = useDatabaseQuery(listTaskCompletions, taskId);
  if (events.length === 0) return null;

  return (
    <>
      <SectionHeader title={t("upkeep.detail.history")} />
      {events.map((event) => (
        <ListRow
          key={event.id}
          icon="checkmark-done"
          title={formatDate(event.date)}
          subtitle={event.description}
          value={formatOptionalAmount(event.costMinor, event.currency, language)}
          hasChevron
          onPress={() => router.navigate(`/events/${event.id}`)}
        />
      ))}
    </>
  );
}

export default function TaskDetail({ task }: { task: TaskSummary }) {
  const { t } = useTranslation();
  const router = useRouter();
  const formatters = useFormatters();
  const today = useToday();
  const deleteTask = useDeleteTask(useGoBack());
  const { id, buildingId, title, notes, dueDate, reminderLeadDays } = task;
  const status = getDueStatus(dueDate, today);
  const openForm = (): void => router.navigate(`/tasks/${id}/edit`);

  return (
    <ScreenContainer
      navigation="back"
      overline={joinLabels(t("upkeep.title"), task.buildingName)}
      title={title}
      actions={[
        { icon: "trash-outline", label: t("common.delete"), onPress: () => deleteTask(task) },
        { icon: "create-outline", label: t("common.edit"), onPress: openForm },
      ]}
      footer={
        <PillButton
          icon="checkmark"
          label={t("upkeep.completion.action")}
          onPress={() => router.navigate(`/tasks/${id}/complete`)}
        />
      }
    >
      <View className="gap-3 pb-2">
        {status !== "later" && (
          <NoticeBanner
            tone={STATUS_TONES[status]}
            icon="time-outline"
            message={describeDueDate(t, formatters, { kind: "task", dueDate }, today)}
          />
        )}
        <FigureCard
          figures={[
            { label: t("upkeep.form.dueDate"), value: formatters.formatDate(dueDate) },
            { label: t("upkeep.form.repeat"), value: describeRepeat(t, task.repeatMonths) },
          ]}
        />
        {reminderLeadDays !== null && <PermissionNotice />}
      </View>
      <ListRow
        icon={reminderLeadDays === null ? "notifications-off-outline" : "notifications-outline"}
        title={t("upkeep.form.reminder")}
        subtitle={describeReminder(t, reminderLeadDays)}
        hasChevron
        onPress={openForm}
      />
      <ListRow
        icon="construct-outline"
        title={t("upkeep.detail.askCompany")}
        subtitle={t("upkeep.detail.askCompanyHint")}
        hasChevron
        onPress={() =>
          router.navigate({
            pathname: "/inquiries/new",
            params: { buildingId, description: title },
          })
        }
      />
      {notes !== null && (
        <>
          <SectionHeader title={t("upkeep.detail.notes")} />
          <AppText selectable>{notes}</AppText>
        </>
      )}
      <TaskHistory taskId={id} />
    </ScreenContainer>
  );
}
