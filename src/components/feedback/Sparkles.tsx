import { useEffect, useState } from 'react'
import { AccessibilityInfo, Animated, Platform } from 'react-native'
import { Icon } from '../basics/Icon'

export function Sparkles() {
  const [spring] = useState(() => new Animated.Value(1))

  useEffect(() => {
    const animation = Animated.spring(spring, {
      toValue: 1,
      friction: 3,
      useNativeDriver: Platform.OS !== 'web'
    })
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isReduced) return
      spring.setValue(0)
      animation.start()
    })
    return () => animation.stop()
  }, [spring])

  const rotate = spring.interpolate({ inputRange: [0, 1], outputRange: ['-60deg', '0deg'] })
  return (
    <Animated.View testID="lode-celebration" style={{ transform: [{ scale: spring }, { rotate }] }}>
      <Icon name="sparkles" color="primaryBright" size={26} />
    </Animated.View>
  )
}
