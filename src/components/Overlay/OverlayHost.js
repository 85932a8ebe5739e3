import {createContext, useContext, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

const OverlayCountContext = createContext(null);

const styles = StyleSheet.create({content: {flex: 1}});

export const useOverlayRegistration = (isVisible) => {
    const setOverlayCount = useContext(OverlayCountContext);

    useEffect(() => {
        if (!isVisible) {
            return undefined;
        }

        setOverlayCount((count) => count + 1);

        return () => setOverlayCount((count) => count - 1);
    }, [isVisible, setOverlayCount]);
};

/** Shows overlays above its children, and hides the children from screen readers meanwhile. */
export const OverlayHost = ({children}) => {
    const [overlayCount, setOverlayCount] = useState(0);

    return (
        <OverlayCountContext value={setOverlayCount}>
            <Portal.Host>
                <View collapsable={false} aria-hidden={overlayCount > 0} style={styles.content}>
                    {children}
                </View>
            </Portal.Host>
        </OverlayCountContext>
    );
};
