import BuildingForm from "@/components/buildings/building-form";

export default function NewBuildingScreen() {
  return <BuildingForm />;
}
