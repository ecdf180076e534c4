import type { ExerciseBody, ItemBody } from '@cahier/core/content/items';
import { convertQuestionToExercise } from '@cahier/core/content/question-to-exercise';
import { canCheck, checkReply } from '@cahier/core/practice/check-reply';
import { NO_EXERCISE_WORK, questionKeys, resumeWork } from '@cahier/core/practice/exercise-work';
import { finalAnswersOnly, EMPTY_REPLY } from '@cahier/core/practice/reply';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../../i18n/strings';
import { LessonView } from '../../../ui/rich-text/lesson-view';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { AnswerScreen } from '../../answer/answer-screen';
import { FlashcardView } from '../../cards/flashcard-view';
import { contentStrings } from '../../content/strings';
import { ExercisePlayer } from '../../exercise/exercise-player';
import { QuestionView } from '../../quiz/question-view';
import { quizStrings } from '../../quiz/strings';
import { videoStrings } from '../../video/strings';
import { VideoStage } from '../../video/video-stage';
import { FollowingPage } from './following-page';
import { SolutionView } from './solution-view';
import { previewStrings } from './strings';

interface Props<Body = ItemBody> {
  body: Body;
  title: string;
  showsSolution: boolean;
  onRestart: () => void;
}

type BodyOf<Type> = Extract<ItemBody, { type: Type }>;

export function ItemPreview({ body, ...props }: Props): ReactNode {
  const { channel } = useStrings(videoStrings);
  switch (body.type) {
    case 'lesson':
    case 'sheet':
      return (
        <FollowingPage>
          <Text variant="title">{props.title}</Text>
          <LessonView document={body.body} />
        </FollowingPage>
      );
    case 'exercise':
      return props.showsSolution ? <SolutionView exercise={body} /> : <ExerciseTrial body={body} {...props} />;
    case 'question':
      if (props.showsSolution) return <SolutionView exercise={convertQuestionToExercise(body)} />;
      return <QuestionTrial key={questionKeys(convertQuestionToExercise(body)).join()} body={body} {...props} />;
    case 'card':
      return <CardTrial body={body} {...props} />;
    case 'video':
      return (
        <Screen>
          <Text variant="title">{props.title}</Text>
          {body.channel ? <Text color="soft">{channel(body.channel)}</Text> : null}
          {body.videoId ? <VideoStage video={{ videoId: body.videoId, title: props.title }} /> : null}
        </Screen>
      );
    case 'drill':
      return null;
  }
}

function ExerciseTrial({ body, title, onRestart }: Props<ExerciseBody>): ReactNode {
  const t = useStrings(previewStrings);
  const [saved, setSaved] = useState({ work: NO_EXERCISE_WORK, keys: questionKeys(body) });
  return (
    <ExercisePlayer
      source={{ itemId: 'preview' }}
      exercise={body}
      work={resumeWork(body, saved)}
      onChange={(work) => setSaved({ work, keys: questionKeys(body) })}
      header={{
        children: (
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
        ),
        onLeave: onRestart,
      }}
      ending={{ action: { label: t.restart, onPress: onRestart } }}
    />
  );
}

function QuestionTrial({ body, onRestart }: Props<BodyOf<'question'>>): ReactNode {
  const t = useStrings(quizStrings);
  const { restart } = useStrings(previewStrings);
  const [reply, setReply] = useState(EMPTY_REPLY);
  const [correct, setCorrect] = useState<boolean>();
  const response = finalAnswersOnly(body.response);
  const isOpen = correct === undefined;
  const check = () => {
    const checked = checkReply(response, reply);
    setReply(checked.reply);
    if (checked.outcome !== 'open') setCorrect(checked.outcome === 'right');
  };
  return (
    <AnswerScreen
      header={{ children: <Text variant="strong">{t.title}</Text>, onLeave: onRestart }}
      action={
        isOpen
          ? { label: t.check, onPress: check, disabled: !canCheck(response, reply) }
          : { label: restart, onPress: onRestart }
      }
      answering={isOpen ? { response, reply, onChange: setReply, texts: [body.prompt] } : undefined}
    >
      <QuestionView
        question={{ ...body, response }}
        reply={reply}
        seed="preview"
        correct={correct}
        onChange={setReply}
      />
    </AnswerScreen>
  );
}

function CardTrial({ body, showsSolution }: Props<BodyOf<'card'>>): ReactNode {
  const { types } = useStrings(contentStrings);
  const [flipped, setFlipped] = useState(showsSolution);
  return (
    <Screen>
      <FlashcardView card={body} heading={types.card} flipped={flipped} onFlip={() => setFlipped(!flipped)} />
    </Screen>
  );
}
