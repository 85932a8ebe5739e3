import {Image} from 'expo-image';
import {StyleSheet} from 'react-native';
import {Grid} from '../../src/components/Grid/Grid.js';
import {ListGroup} from '../../src/components/ListGroup/ListGroup.js';
import {Section} from '../../src/components/Section/Section.js';
import {SwitchRow} from '../../src/components/SwitchRow/SwitchRow.js';
import {useServices} from '../../src/contexts/ServicesContext.js';
import {PERMISSION} from '../../src/interfaces/permission.js';
import {formatCount} from '../../src/lib/text/formatNumber.js';
import {OptionChips} from './OptionChips.js';
import {useOptions} from './useOptions.js';

const PERMISSION_OPTIONS = [
    {value: PERMISSION.UNDETERMINED, label: 'Not asked'},
    {value: PERMISSION.GRANTED, label: 'Allowed'},
    {value: PERMISSION.DENIED, label: 'Denied'},
];

const SOURCE_OPTIONS = [
    {value: 'scene', label: 'Test scene'},
    {value: 'webcam', label: 'Webcam'},
    {value: 'missing', label: 'Missing'},
];

const styles = StyleSheet.create({image: {aspectRatio: 1}});

export const AccessoriesPanel = () => {
    const services = useServices();
    const camera = useOptions(services.camera.options);
    const photos = useOptions(services.photos.options);

    return (
        <>
            <Section title={`Camera: ${camera.values.activePosition ?? 'off'}`}>
                <OptionChips label="Camera source" options={SOURCE_OPTIONS} {...camera.bindOption('source')} />
                <OptionChips label="Camera permission" options={PERMISSION_OPTIONS} {...camera.bindOption('permission')} />
            </Section>
            <Section title={`Photos: ${formatCount(photos.values.images.length, 'image')}`}>
                <OptionChips label="Photos permission" options={PERMISSION_OPTIONS} {...photos.bindOption('permission')} />
                <ListGroup>
                    <SwitchRow title="Photo library full" {...photos.bindOption('isFull')} />
                </ListGroup>
                <Grid columnCount={3}>
                    {photos.values.images.map((base64, index) => (
                        <Image key={index} source={`data:image/png;base64,${base64}`} accessibilityLabel={`Photo ${index + 1}`} style={styles.image} />
                    ))}
                </Grid>
            </Section>
        </>
    );
};
