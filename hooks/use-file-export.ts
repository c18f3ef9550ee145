import { useCancelableTask, type CancelableTask } from "@/hooks/use-cancelable-task";
import { useShareFile } from "@/hooks/use-share-file";
import type { SharedFile } from "@/services/device/share-sheet";
import type { TaskControl } from "@/services/tasks/progress-tracker";

interface FileExport {
  task: CancelableTask;
  /** Runs createFile as the task, and opens the share sheet with its result. */
  exportFile(createFile: (control: TaskControl) => Promise<SharedFile>): Promise<void>;
}

export function useFileExport(): FileExport {
  const task = useCancelableTask();
  const shareFile = useShareFile();
  return {
    task,
    async exportFile(createFile) {
      const file = await task.run(createFile);
      if (file) shareFile(file);
    },
  };
}
