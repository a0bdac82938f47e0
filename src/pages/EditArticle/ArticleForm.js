import { useNavigation } from '@react-navigation/native';
import { articleSchema } from '@wendwell/core';
import { useState } from 'react';
import { Card, ChoiceField, FormPage, TextField } from '../../components/index.js';
import { CATEGORY_CHOICES } from '../../constants/labels.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useArticleActions } from '../../stores/articles.js';
import { useDevice } from '../../stores/provider.js';
import { changesBetween } from '../../utils/changes.js';

const BLANK = { title: '', category: null, body: '', coverUrl: '', published: false };
const STATES = { false: { label: 'Draft', value: false }, true: { label: 'Published', value: true } };

export function ArticleForm({ article }) {
  const navigation = useNavigation();
  const { desk } = useArticleActions();
  const [id] = useState(useDevice().newId);
  const form = useSchemaForm({
    schema: articleSchema,
    defaultValues: article ?? BLANK,
    save: (values) =>
      article ? desk.edit(article.id, changesBetween(article, values)) : desk.create({ id, ...values }),
    onDone: ({ updatedAt }) => navigation.popTo('Articles', { savedAt: updatedAt }),
  });

  return (
    <FormPage form={form} icon="pencil-outline" title={article ? 'Edit article' : 'New article'}>
      <Card>
        <ChoiceField name="published" label="Status" choices={STATES} hint="Only coordinators can see a draft." />
        <TextField name="title" label="Title" />
        <ChoiceField name="category" label="Category" choices={CATEGORY_CHOICES} look="chips" />
        <TextField name="body" label="Text" multiline hint="Plain text. Leave an empty line between paragraphs." />
        <TextField
          name="coverUrl"
          label="Cover address (optional)"
          kind="url"
          hint="An https address of a picture. Without one, the category’s picture is used."
        />
      </Card>
    </FormPage>
  );
}
