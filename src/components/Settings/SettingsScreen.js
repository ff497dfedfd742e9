import { useRouter } from "expo-router";

import BackupRow from "@/components/Backup/BackupRow";
import RestoreRow from "@/components/Backup/RestoreRow";
import Columns, { COLUMNS_CONTENT_STYLE } from "@/components/Common/Columns";
import ListRow from "@/components/Common/ListRow";
import RowGroup from "@/components/Common/RowGroup";
import Screen from "@/components/Common/Screen";
import SectionHeader from "@/components/Common/SectionHeader";
import TabHeader from "@/components/Common/TabHeader";
import { useServices } from "@/hooks/useServices";

import BatterySection from "./BatterySection";
import ModeSection from "./ModeSection";
import StorageRow from "./StorageRow";

const SettingsScreen = () => {
    const router = useRouter();
    const { application } = useServices();

    return (
        <Screen
            scrollable
            header={<TabHeader title="Settings" />}
            contentStyle={COLUMNS_CONTENT_STYLE}
        >
            <Columns
                first={
                    <>
                        <ModeSection />
                        <BatterySection />
                    </>
                }
                second={
                    <>
                        <SectionHeader title="Your data" />
                        <RowGroup>
                            <BackupRow />
                            <RestoreRow />
                            <StorageRow />
                        </RowGroup>
                        <SectionHeader title="About" />
                        <RowGroup>
                            <ListRow
                                icon="help-circle-outline"
                                title="Help"
                                subtitle="Every setting explained"
                                onPress={() => router.navigate("/help")}
                            />
                            <ListRow
                                icon="shield-check-outline"
                                title={`Wallturn ${application.getVersion()}`}
                                subtitle="Works offline. No account, ads or tracking."
                            />
                        </RowGroup>
                    </>
                }
            />
        </Screen>
    );
};

export default SettingsScreen;
