import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "@/components/Common/Button";
import Icon from "@/components/Common/Icon";
import ListRow from "@/components/Common/ListRow";
import Text from "@/components/Common/Text";
import { useOperation } from "@/hooks/useOperation";
import { useServices } from "@/hooks/useServices";
import { SPACING } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

/** Stays open when another topic opens, because closing it would move the tapped row. */
const HelpTopic = ({ topic }) => {
    const colors = useColors();
    const runOperation = useOperation();
    const { wallpaper } = useServices();
    const [isExpanded, setIsExpanded] = useState(false);

    return (
        <View style={{ backgroundColor: colors.surface }}>
            <ListRow
                icon={topic.icon}
                title={topic.title}
                color={isExpanded ? "accent" : undefined}
                aria-expanded={isExpanded}
                trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} />}
                onPress={() => setIsExpanded(!isExpanded)}
            />
            {isExpanded && (
                <View style={styles.body}>
                    {topic.paragraphs.map((paragraph) => (
                        <Text key={paragraph}>{paragraph}</Text>
                    ))}
                    {topic.opensBatterySettings && (
                        <Button
                            variant="secondary"
                            label="Open battery settings"
                            onPress={() =>
                                runOperation(() => wallpaper.openBatterySettings())
                            }
                        />
                    )}
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    body: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl }
});

export default HelpTopic;
