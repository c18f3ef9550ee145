// Hermes has no Web Crypto, and not every version of it has the plural rules that i18next needs.
import "intl-pluralrules";
import { randomUUID } from "expo-crypto";

globalThis.crypto ??= { randomUUID } as Crypto;
