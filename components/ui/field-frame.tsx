import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";

export interface FieldFrameProps {
  label: string;
  error?: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  className?: string;
}

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="secondary" color="danger" className="mt-1.5">
      {message}
    </AppText>
  );
}

/** The label, underline and message that every input shares. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused = false,
  className,
  children,
}: PropsWithChildren<FieldFrameProps & { isFocused?: boolean }>) {
  const validBorderClass = isFocused ? "border-primary" : "border-border";
  return (
    <View className={className}>
      <AppText variant="label">{label}</AppText>
      <View
        className={`min-h-11 flex-row items-center gap-2 border-b-2 ${error ? "border-danger" : validBorderClass}`}
      >
        {children}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="secondary" className="mt-1.5">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
