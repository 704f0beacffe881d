/** A plain request that the cues understand, and AI-written examples of other ways to make it. */
export const WORDINGS = {
  'is this in the exam': `is this going to come up | will this come up | does this come up a lot | will this be on it | is this bit examined
    are they likely to ask this | do they ask about this | will they test us on this | will i get asked this | could this be a question
    do i need this to pass | is this on the syllabus | does this bit count | how many marks is this worth | how often does this come up
    will there be questions on this | is this likely to be on there | do i get tested on this bit | is this worth many marks | is this one important`,
  'show me a picture': `can i see it drawn out | can you sketch it | draw it out for me | i need to see it | can you map it out
    is there a chart for this | can you show it on paper | i cannot picture it | help me visualise it | can you illustrate that
    is there something to look at | is there a clip i can watch | could you put it in a table | pictures help me more than words
    i learn better with pictures | i cannot see it in my head | show me what it looks like`,
  'say it another way': `i missed that | hang on i missed that | that went straight past me | none of that went in | i zoned out
    i did not catch that | you have lost me there | that did not go in | i am none the wiser | still not with you | i am not with you
    can you rephrase that | reword it | word it differently | try explaining it again | that is too complicated | that is as clear as mud
    what are you on about | what was that | pardon | sorry what | i need it spelling out | spell it out for me | can you make it clearer
    can you simplify it | it is not clicking | explain it like i am new | explain it for a beginner | in everyday language | run that by me again
    can you go into more detail | tell me more | can you expand on that | say more about that | what does that even mean | i do not see it
    i drifted off | i switched off there | this is all a blur | put it more plainly | i only get half of it | the last bit threw me | i am baffled`,
  'go through the steps again': `go back over that | go back over it | can we go back | go back a bit | rewind a bit | back up a second
    can we go over the last bit | do that bit again | can we do it again | from the top please | can we slow things down a little
    you are going too quickly | take it slowly | bit by bit please | in smaller chunks | split it up for me | what was the first bit again
    what order do i do it in | what is the method | remind me how it goes | what did you just say | can i hear that again | baby steps please
    start from scratch | back to basics | lay it out in order | what do i do first | how does it work | revisit that
    can we go back to the start | go back to the beginning | can we start this over | go over the first part again`,
  'what is the next lesson': `what is coming up next | what is coming up | what do we do after this | what is after this one | what comes after this
    where is this heading | what are we doing next | what will we cover next | what is on tomorrow | what is the plan | what is left to do
    what have i still got to learn | how far along am i | how far have i got | am i half way yet | how much is there to go | what else is there
    what is the next topic | how many weeks will this take | am i on track | am i on schedule | what have i done so far | what should i do next
    what is next after this bit | what is the next bit | what is next on the list | when do we move on | what am i doing this week`,
  'give me an example': `how would this look on a real shift | how does this work in a real job | what would that look like at work
    what would that look like in a care home | how does it work in practice | what does that look like in practice | put it in context
    how would i do this at work | how would that go in a real kitchen | how would this happen on site | make it real for me | give me a for instance
    can i see it in action | show me it being used | talk me through a real one | like what | such as | what would that be day to day
    use it in a sentence | do one so i can watch | can we do one together | show me with real numbers | relate it to my job | how would it look in an office`,
  'what are the key words': `so much jargon | too much jargon | what is all this jargon | these words are all new to me | i do not know these words
    too many technical terms | the words are too hard | all these long words | so many abbreviations | what do all the letters stand for
    the vocabulary is hard | it is all too technical | the terminology loses me | what words do i need to know | explain the hard words
    too many fancy words | i do not know the lingo | is there a list of definitions
    there is loads of jargon | there is a lot of jargon here | it is full of jargon | so many new words | lots of hard words in this`,
  'can i skip this': `we did this last year do i have to do it again | i did all this at school already | i have covered this before
    i have been doing this job for years | i learnt this at work | i already did this course | do i have to do this bit | can i miss this one out
    can i jump ahead | can i go straight to the quiz | can i test out of this | this is too basic | this is baby stuff | i could do this in my sleep
    can we speed up | can we go faster | do i have to do every lesson | i have had this training already | give me something harder | i do this every day at work
    we have already done this | can we get on with it | can i leave this one | i have done all this before at college
    we covered this in class | i know most of this already | i did this in my last job`,
  'give me a summary': `give me the gist | what is the takeaway | what is the main idea | what is the bottom line | just the basics please
    what should i write down | what goes in my notes | boil it down | what matters most here | just the essentials | what should i take from this
    give me an overview | what have we covered | round it up for me | what did i just learn | is there a cheat sheet | the headlines please
    what is the one thing to remember | do i really need to know all this | which bits do i need | quick rundown please`,
  'test me': `test me on this | let me have a crack at one | hit me with a question | throw me a question | fire some questions at me | see if i have got it
    my turn | i want a go | can i do one myself | let me do one on my own | try me | challenge me | check my understanding | set me a problem
    give me one to work out | i am ready for a question | see what i remember | any exercises i can do | put me to the test | got any flashcards
    can i have a go now | i would like to try one now | let me see if i can do it`,
  'why do i need to learn this': `is it worth learning this bit | what use is this to me | so what
    does anyone actually do this | will i ever need it | why does it matter | what is in it for me
    my phone can do this for me | how is this relevant | why is this on the course | is this really necessary`,
  'how long is this lesson': `am i nearly through | is there much more | is there much left of this | how far to the end | is this the last bit
    are we there yet | is this a long one | i only have ten minutes | i have only got five minutes | will this take long | how many more pages | is that it`,
  'any tips to remember this': `is there an easy way to learn them all | how do i learn all these | how do i get it to stay in my head
    how do i tell them apart | how do i stop mixing them up | how can i learn it by heart | is there a saying for it | how do i keep them straight
    how am i meant to learn all this | is there a song for it`,
  'what has the most marks in the exam': `what topics get the most marks | which bits are worth the most | what comes up the most | where are the marks
    what comes up most often | which topics matter most | what are the big topics | where can i pick up easy marks | which topics are most important
    what usually comes up | what carries the most marks | how are the marks split | what do they ask most | what do they always ask about`,
  'can i take the exam at home': `can i do the exam online | can i sit it from home | can i take it remotely | can i do the test at home
    is the test online | do i have to go to a centre | do i have to go in for it | is it in person | where do i sit it | where do i go to take it`,
  'is the exam on a computer': `is it done on a computer | is it on paper or on screen | is it typed or handwritten | do i have to write it by hand | is it pen and paper`,
  'can i resit the exam': `what if i only pass the reading | what if i only pass one part | do i have to redo all of it if i fail one part
    what if i fail the writing but pass the reading | do i have to pass every part | do i need to pass both papers | what happens if i miss the pass by one
    do i get another go | can i have a second attempt | how many times can i take it | how soon can i try again | what if i just miss it | do i have to pass all three`,
  'how many words do i write in the exam': `how many words do i have to write | how much do i need to write | how long does my answer need to be
    is there a word count | is there a word limit | how many pages should i write | what if i do not write enough | what if i write too much
    how long should my essay be`,
  'how do i pace the exam': `i always run out of time | i never finish the paper | i never finish in time | what if i run out of time | i am too slow in tests
    how long should i spend on each question | how do i manage my time in the exam | how do i answer every question in time | i spend too long on one question
    there is never enough time in exams | what if i do not finish the paper | how do i split my time | i ran out of time last time | any tips on timing
    i never have enough time in the test | i cannot get the exam finished in time | the clock always beats me`,
  'how much does the exam cost': `how much does the card cost | how much does it cost | do i have to pay for it | is it free | who pays for the test
    what is the fee | how much is it to take it | is it expensive to sit | how much is the cscs card | will my employer pay for it | what does the certificate cost`,
  'when can i take the exam': `how soon can i sit it | when do i sit it | when can i take it | can i take it early | what dates can i do it | can i sit it next month`,
  'how do i book the exam': `how do i book it | how do i sign up for it | who books it | how do i get entered | how do i register for it | do you book it for me`,
  'what is the exam like': `how many questions are there on it | is it tick boxes | is it timed | what sort of questions do they ask | how long do i get
    what will they ask me | how is it assessed | how will i be tested | is there a lot of writing in it | is there a test at the end | how is it laid out`,
  'when do i get the exam results': `when do i find out if i passed | how long until i hear if i passed | do they tell you straight away | how do i know if i have passed`,
  'does spelling count in the exam': `will i be marked down for spelling | does spelling count | do they take marks off for spelling | does bad grammar lose marks`,
  'is it the same as a gcse': `is level 2 as good as a gcse | what is level 1 equal to | what is this worth in gcse terms | is functional skills like a gcse
    what gcse grade is this | does it count as a gcse | do employers accept this | will a college accept this | can i put this on my cv | do i get anything at the end`,
};
