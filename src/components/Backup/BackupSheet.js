import ListRow from "@/components/Common/ListRow";
import RowGroup from "@/components/Common/RowGroup";
import Sheet from "@/components/Common/Sheet";

const BackupSheet = ({ visible, sizeText, onSave, onShare, onDismiss }) => (
    <Sheet
        visible={visible}
        title="Back up"
        subtitle={`${sizeText}\nOne file with all your albums and settings`}
        onDismiss={onDismiss}
    >
        <RowGroup>
            <ListRow
                icon="folder-outline"
                title="Save to a folder"
                subtitle="On this phone or a memory card"
                onPress={onSave}
            />
            <ListRow
                icon="share-variant-outline"
                title="Share"
                subtitle="Send it to another app or phone"
                onPress={onShare}
            />
        </RowGroup>
    </Sheet>
);

export default BackupSheet;
