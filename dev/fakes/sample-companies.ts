import type { CompanyResponse } from "@/services/trades/api-types";

export const SAMPLE_COMPANIES = {
  funke: {
    id: "00000000-0000-4000-8000-00000000c001",
    name: "Funke Haustechnik",
    trades: ["electrical", "plumbing", "heating"],
    serviceArea: "All of Germany",
    phone: "+49 89 99998 103",
  },
  isarquell: {
    id: "00000000-0000-4000-8000-00000000c002",
    name: "Isarquell Sanitär",
    trades: ["plumbing", "heating"],
    serviceArea: "Munich",
    phone: "+49 89 99998 104",
  },
  nordlicht: {
    id: "00000000-0000-4000-8000-00000000c003",
    name: "Nordlicht Elektro",
    trades: ["electrical", "heating"],
    serviceArea: "Munich and 30 km around",
    phone: "+49 89 99998 101",
  },
  seidl: {
    id: "00000000-0000-4000-8000-00000000c004",
    name: "Seidl Malerwerkstatt",
    trades: ["painting"],
    serviceArea: "Starnberg district",
    phone: null,
  },
  voltwerk: {
    id: "00000000-0000-4000-8000-00000000c005",
    name: "Voltwerk",
    trades: ["electrical"],
    serviceArea: "Starnberg district",
    phone: null,
  },
} satisfies Record<string, CompanyResponse>;
