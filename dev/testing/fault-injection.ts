import initSqlJs from "sql.js";
import { createFakeDevice, type FakeDevice } from "@/dev/fakes";
import { createFakeDatabaseDriver } from "@/dev/fakes/database-driver";
import { createSimulation } from "@/dev/fakes/environment";
import { createFakeFileStore, type FakeFileStore } from "@/dev/fakes/file-store";
import type { FakeSettingsStore } from "@/dev/fakes/settings-store";
import { joinUri } from "@/services/device/file-store";

/** "fail" makes one step throw. "kill" also makes every later step throw, so no cleanup runs. */
export const FAULT_MODES = ["fail", "kill"] as const;

interface Fault {
  mode: (typeof FAULT_MODES)[number];
  stepIndex: number;
}

interface FaultInjector {
  /** Steps are counted from this call. */
  scheduleFault(fault: Fault): void;
  /** Returns the description of the step that the fault hit, or undefined if none did. */
  getFaultedStep(): string | undefined;
  /** Throws if the fault hits. applyPartialEffect is what the interrupted step leaves behind. */
  enterStep(description: string, applyPartialEffect?: () => void): void;
}

function createFaultInjector(): FaultInjector {
  let fault: Fault | undefined;
  let stepCount = 0;
  let faultedStep: string | undefined;
  return {
    scheduleFault(scheduledFault) {
      fault = scheduledFault;
    },
    getFaultedStep: () => faultedStep,
    enterStep(description, applyPartialEffect) {
      if (!fault) return;
      if (faultedStep !== undefined && fault.mode === "kill")
        throw new Error("The process was killed.");
      if (stepCount++ !== fault.stepIndex) return;
      faultedStep = description;
      applyPartialEffect?.();
      throw new Error(`Injected fault at step=${description}`);
    },
  };
}

function injectFileFaults(fileStore: FakeFileStore, { enterStep }: FaultInjector): FakeFileStore {
  function wrapAtomicStep<StepArguments extends unknown[], Result>(
    step: (...stepArguments: StepArguments) => Result,
  ): (...stepArguments: StepArguments) => Result {
    return (...stepArguments) => {
      enterStep(`${step.name} ${stepArguments[0]}`);
      return step(...stepArguments);
    };
  }

  function writeFile(uri: string, content: string | Uint8Array): void {
    enterStep(`write ${uri}`, () => fileStore.write(uri, content.slice(0, content.length / 2)));
    fileStore.write(uri, content);
  }

  function removeHalfOfDirectory(uri: string): void {
    const files = fileStore.listFiles(uri);
    for (const { path } of files.slice(0, files.length / 2)) fileStore.remove(joinUri(uri, path));
  }

  return {
    ...fileStore,
    write: writeFile,
    copy: (sourceUri, targetUri) => writeFile(targetUri, fileStore.readBytesSync(sourceUri)),
    move(sourceUri, targetUri) {
      // The native adapter removes the target before it renames the source.
      enterStep(`move ${sourceUri}`, () => fileStore.remove(targetUri));
      fileStore.move(sourceUri, targetUri);
    },
    remove(uri) {
      enterStep(`remove ${uri}`, () => removeHalfOfDirectory(uri));
      fileStore.remove(uri);
    },
    exists: wrapAtomicStep(fileStore.exists),
    getSize: wrapAtomicStep(fileStore.getSize),
    getDirectorySize: wrapAtomicStep(fileStore.getDirectorySize),
    listFiles: wrapAtomicStep(fileStore.listFiles),
    listDirectories: wrapAtomicStep(fileStore.listDirectories),
    computeChecksum: wrapAtomicStep(fileStore.computeChecksum),
    readHeader: wrapAtomicStep(fileStore.readHeader),
    readBytesSync: wrapAtomicStep(fileStore.readBytesSync),
    readBytes: async (uri) => wrapAtomicStep(fileStore.readBytes)(uri),
    readBase64: async (uri) => wrapAtomicStep(fileStore.readBase64)(uri),
    readText: async (uri) => wrapAtomicStep(fileStore.readText)(uri),
  };
}

function injectSettingsFaults(
  values: Map<string, string>,
  { enterStep }: FaultInjector,
): FakeSettingsStore {
  return {
    values,
    async getItem(key) {
      enterStep(`getItem ${key}`);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      enterStep(`setItem ${key}`);
      values.set(key, value);
      enterStep(`acknowledge setItem ${key}`);
    },
  };
}

/** Returns the device of a new process. It has a copy of what previousDevice stored, and nothing else. */
export async function restartDevice(
  previousDevice: FakeDevice,
): Promise<FakeDevice & { faultInjector: FaultInjector }> {
  // Awaiting also lets the fake database save its commits.
  const sqlJs = await initSqlJs();
  const faultInjector = createFaultInjector();
  const simulation = createSimulation();
  const disk = createFakeFileStore(simulation, new Map(previousDevice.fileStore.files));
  // The database saves to the disk directly, so no later fault can undo a commit.
  const databaseDriver = createFakeDatabaseDriver(sqlJs, { simulation, fileStore: disk });
  databaseDriver.onStatement = faultInjector.enterStep;
  return {
    ...createFakeDevice(sqlJs, { simulation, fileStore: injectFileFaults(disk, faultInjector) }),
    settingsStore: injectSettingsFaults(
      new Map(previousDevice.settingsStore.values),
      faultInjector,
    ),
    databaseDriver,
    faultInjector,
  };
}
