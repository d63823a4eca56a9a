import { StyleSheet } from 'react-native'
import { colors, space } from '@/theme'
import { AppText } from '../basics/AppText'
import { Button, type ButtonProps } from '../basics/Button'
import { Icon } from '../basics/Icon'
import { Card, Row, surfaces, WrappingRow } from '../layout/Boxes'

type Props = {
  testID: string
  tone?: 'warning' | 'error'
  title: string
  text: string
  actions?: ButtonProps[]
}

export const NoticePanel = ({ testID, tone = 'warning', title, text, actions }: Props) => (
  <Card testID={testID} gap="tight" style={{ backgroundColor: colors[`${tone}Panel`] }}>
    <Row>
      <Icon name="warning" color={tone} />
      <AppText role="heading" font="section" color={tone} style={surfaces.fill}>
        {title}
      </AppText>
    </Row>
    <AppText color={tone}>{text}</AppText>
    {actions && (
      <WrappingRow gap="none" style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} look="bare" {...action} />
        ))}
      </WrappingRow>
    )}
  </Card>
)

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end', marginBottom: space.tight - space.card }
})
