import { requestCellCode, verifyCellNumber, type UserResponse } from '@/api/generated';
import { CodeForm } from '@/components/common/CodeForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatPhoneNumber } from '@/lib/phoneNumbers';

interface CellCodeFormProps {
  phone: string;
  onVerified(user: UserResponse): void;
  onChangeNumber(): void;
}

export function CellCodeForm({ phone, onVerified, onChangeNumber }: CellCodeFormProps) {
  return (
    <Card>
      <Text>
        Enter the code we texted to <Text font="medium">{formatPhoneNumber(phone)}</Text>.
      </Text>
      <CodeForm
        busyLabel="Verifying"
        verifyCode={async (code) => onVerified(await verifyCellNumber({ body: { code } }))}
        resendCode={() => requestCellCode({ body: { phone } })}
      >
        <Button label="Use a different number" variant="plain" onPress={onChangeNumber} />
      </CodeForm>
    </Card>
  );
}
